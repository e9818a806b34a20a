/** Bisects between a whole number that fails the test and one that passes it. */
export function firstPassing(passes: (value: number) => boolean, from: number, to: number): number {
  let [failing, passing] = [from, to];
  while (passing - failing > 1) {
    const middle = Math.floor((failing + passing) / 2);
    if (passes(middle)) passing = middle;
    else failing = middle;
  }
  return passing;
}
