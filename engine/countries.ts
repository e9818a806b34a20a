import data from '../assets/data/countries.json';

/** The figures of a profile that carry their own evidence. */
export type SourcedFigure = 'vatStandard' | 'vatReduced' | 'interestTax';

interface Evidence {
  /** Keys of the data's `sources`. */
  sources: readonly string[];
  confidence: 'confirmed' | 'older-source' | 'recalled';
}

/** An enacted change: from the day `from`, `field` takes `value`. */
type UpcomingChange = { from: string; source: string } & (
  { field: 'vatStandard' | 'interestTax'; value: number } | { field: 'vatReduced'; value: readonly number[] }
);

/** Rates are percentages and days are YYYY-MM-DD. docs/countries.md describes each field. */
export interface CountryProfile {
  code: string;
  iso3: string;
  name: string;
  currency: string;
  vatStandard: number;
  vatReduced: readonly number[];
  interestTax: number;
  salarySupported: boolean;
  rateSource: 'ECB' | 'BNR';
  eu: boolean;
  nativeNames: readonly string[];
  searchAliases: readonly string[];
  vatSince: string | null;
  interestKind: 'final-withholding' | 'flat' | 'progressive' | 'none' | 'wealth-based';
  /** Tax-free interest a year, in the country's own currency. */
  interestAllowance: number | null;
  evidence: Record<SourcedFigure, Evidence>;
  upcoming: readonly UpcomingChange[];
}

/** The profiles as bundled. For the figures in force on a day, use `countryProfile`. */
export const countries = data.countries as readonly CountryProfile[];

interface CountrySource {
  name: string;
  title: string;
  date: string | null;
  url: string;
}

/** The day on which the profiles were compiled. */
export const countriesAsOf = data.asOf;

const sourcesById: Partial<Record<string, CountrySource>> = data.sources;
const byCode = new Map(countries.map((country) => [country.code, country]));

export function isCountryCode(text: string): boolean {
  return byCode.has(text);
}

function withChange(profile: CountryProfile, change: UpcomingChange): CountryProfile {
  return {
    ...profile,
    [change.field]: change.value,
    vatSince: change.field === 'vatStandard' ? change.from : profile.vatSince,
    evidence: { ...profile.evidence, [change.field]: { sources: [change.source], confidence: 'confirmed' } },
    upcoming: profile.upcoming.filter((other) => other !== change),
  };
}

/**
 * The profile in force on a day; its `upcoming` keeps only the changes still to come.
 * A look-up, not a calculation: a code from outside must pass `isCountryCode` first.
 */
export function countryProfile({ code, day }: { code: string; day: string }): CountryProfile {
  const profile = byCode.get(code);
  if (!profile) throw new RangeError(`No country profile for "${code}"`);
  return profile.upcoming
    .filter((change) => change.from <= day)
    .sort((a, b) => (a.from < b.from ? -1 : 1))
    .reduce(withChange, profile);
}

/** The sources behind some of a profile's figures and their upcoming changes, each once. */
export function sourcesOf(input: {
  profile: CountryProfile;
  figures: readonly SourcedFigure[];
}): CountrySource[] {
  const { evidence, upcoming } = input.profile;
  const ids = input.figures.flatMap((figure) => [
    ...evidence[figure].sources,
    ...upcoming.filter(({ field }) => field === figure).map(({ source }) => source),
  ]);
  return [...new Set(ids)].flatMap((id) => sourcesById[id] ?? []);
}
