import { useRef, useState } from 'react';

/** Makes a change, and gives the step that takes it back. */
export type Step = () => Promise<Step>;
export type Direction = 'undo' | 'redo';

export interface History {
  perform(step: Step): Promise<void>;
  canTravel(direction: Direction): boolean;
  travel(direction: Direction): Promise<void>;
}

export function useHistory(): History {
  const [steps, setSteps] = useState<Record<Direction, Step[]>>({ undo: [], redo: [] });
  const running = useRef(0);

  function run(step: Step): Promise<Step> {
    running.current += 1;
    return step().finally(() => (running.current -= 1));
  }

  return {
    async perform(step) {
      const inverse = await run(step);
      setSteps(({ undo }) => ({ undo: [...undo, inverse], redo: [] }));
    },
    canTravel: (direction) => steps[direction].length > 0,
    async travel(direction) {
      const step = steps[direction].at(-1);
      if (!step || running.current > 0) return;
      const back = direction === 'undo' ? 'redo' : 'undo';
      const inverse = await run(step);
      setSteps((held) => ({
        ...held,
        [direction]: held[direction].filter((other) => other !== step),
        [back]: [...held[back], inverse],
      }));
    },
  };
}
