type TakeTurn = <Result>(
  line: string,
  work: () => Promise<Result>,
) => Promise<Result>;

/** Work in the same line runs one at a time, in the order of arrival. Lines do not wait for each other. */
export function createTurns(): TakeTurn {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (line, work) => {
    const turn = lastInLine.get(line)?.then(work, work) ?? work();
    lastInLine.set(line, turn);
    return turn.finally(() => {
      if (lastInLine.get(line) === turn) lastInLine.delete(line);
    });
  };
}
