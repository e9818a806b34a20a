/** Made-up replies in the banks' formats. `days` maps a date to its rates: `{ '2027-01-06': { USD: 1.17 } }`. */
function eachOf(entries, write) {
  return Object.entries(entries).map(write).join('');
}

export function ecbFile(days) {
  const rate = ([currency, value]) => `<Cube currency="${currency}" rate="${value}"/>`;
  const day = ([date, rates]) => `<Cube time="${date}">${eachOf(rates, rate)}</Cube>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"><Cube>${eachOf(days, day)}</Cube></gesmes:Envelope>`;
}

/** A rate is a number, or `{ per100: 1.3 }`. */
export function bnrFile(days) {
  const rate = ([currency, value]) =>
    `<Rate currency="${currency}"${value.per100 ? ' multiplier="100"' : ''}>${value.per100 ?? value}</Rate>`;
  const day = ([date, rates]) => `<Cube date="${date}">${eachOf(rates, rate)}</Cube>`;
  return `<?xml version="1.0" encoding="utf-8"?>
<DataSet xmlns="https://www.bnr.ro/xsd"><Body><OrigCurrency>RON</OrigCurrency>${eachOf(days, day)}</Body></DataSet>`;
}
