import alerts from './alerts.json';
import backup from './backup.json';
import calculator from './calculator.json';
import calendar from './calendar.json';
import common from './common.json';
import comparison from './comparison.json';
import converter from './converter.json';
import countries from './countries.json';
import crypto from './crypto.json';
import debts from './debts.json';
import earlyRepayment from './earlyRepayment.json';
import economy from './economy.json';
import entries from './entries.json';
import feed from './feed.json';
import form from './form.json';
import home from './home.json';
import inflation from './inflation.json';
import leasing from './leasing.json';
import loan from './loan.json';
import netWorth from './netWorth.json';
import notifications from './notifications.json';
import pension from './pension.json';
import places from './places.json';
import quickTools from './quickTools.json';
import salary from './salary.json';
import savings from './savings.json';
import scenarios from './scenarios.json';
import settings from './settings.json';
import storage from './storage.json';
import tools from './tools.json';
import vat from './vat.json';
import welcome from './welcome.json';

export const es = {
  alerts,
  backup,
  calculator,
  calendar,
  common,
  comparison,
  converter,
  countries,
  crypto,
  debts,
  earlyRepayment,
  economy,
  entries,
  feed,
  form,
  home,
  inflation,
  leasing,
  loan,
  netWorth,
  notifications,
  pension,
  places,
  quickTools,
  salary,
  savings,
  scenarios,
  settings,
  storage,
  tools,
  vat,
  welcome,
};
