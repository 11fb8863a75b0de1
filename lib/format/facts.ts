/** The facts that are there, on one line. */
export const joinFacts = (
  ...facts: (string | false | null | undefined)[]
): string => facts.filter(Boolean).join(" · ");
