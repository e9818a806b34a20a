export function anAlert(changes = {}) {
  const rule = { from: 'EUR', to: 'USD', direction: 'above', threshold: 0.5 };
  return { id: 'alert', ...rule, active: true, armed: true, lastTriggeredAt: null, ...changes };
}
