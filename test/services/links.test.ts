import fc from 'fast-check';
import { linkedInputs } from '@/components/Calculator/linkedInputs';
import { draftsFrom } from '@/components/Form/drafts';
import { inputsOf, readForm } from '@/components/Form/readForm';
import { countries } from '@/engine';
import { inputsSchema } from '@/shared/entities/inputs';
import { anyParameter } from '../support/arbitraries';
import { calculators } from '../support/calculators';
import { expectSane } from '../support/sane';

const place = { country: countries[0], currency: 'EUR' };

function anyLinkTo(fields) {
  const own = Object.entries(fields).map(([name, { options }]) =>
    fc.tuple(
      fc.constant(name),
      options ? fc.oneof(anyParameter, fc.constantFrom(...options.map(String))) : anyParameter,
    ),
  );
  const other = fc.tuple(
    fc.constantFrom('years', 'residualPct', 'downPaymentPct', '__proto__', 'constructor'),
    anyParameter,
  );
  return fc.array(fc.oneof(other, ...own), { maxLength: 5 }).map(Object.fromEntries);
}

test.each(Object.entries(calculators))(
  'any link to %s gives a named error, or a sound answer that a saved scenario gives again',
  (_name, calculator) => {
    const { fields, completeLink = (inputs) => inputs } = calculator;
    const defaults = draftsFrom(fields, calculator.defaults(place));
    const open = (inputs) =>
      readForm(
        calculator,
        { ...defaults, ...draftsFrom(fields, inputs ? completeLink(inputs) : {}) },
        'de-DE',
      );

    fc.assert(
      fc.property(anyLinkTo(fields), (params) => {
        const reading = open(linkedInputs(fields, params));
        if (!reading.answer)
          return Boolean(reading.failure) || Object.values(reading.fields).some(({ error }) => error);
        expectSane(reading.answer);
        const saved = inputsSchema.parse(inputsOf(fields, reading.fields, Object.keys(fields)));
        return JSON.stringify(open(saved).answer.result) === JSON.stringify(reading.answer.result);
      }),
    );
  },
);
