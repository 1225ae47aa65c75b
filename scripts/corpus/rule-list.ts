/** A rule's description, with the measured value, and whether the output meets it. */
export type Rule = [description: string, isMet: boolean];

export function requireEqual<Value>(name: string, actual: Value, expected: Value): Rule {
  return [`${name} (${String(actual)}) must be ${String(expected)}`, actual === expected];
}

export function requireBetween(name: string, actual: number, min: number, max: number): Rule {
  return [`${name} (${actual}) must be from ${min} to ${max}`, actual >= min && actual <= max];
}

export function requireNear(
  name: string,
  actual: number,
  expected: number,
  tolerance: number,
): Rule {
  return requireBetween(name, actual, expected - tolerance, expected + tolerance);
}

export function listViolations(rules: Rule[]): string[] {
  return rules.filter(([, isMet]) => !isMet).map(([description]) => description);
}
