import { factsAmong, reviewDescription, type Finding, type JobFacts } from '@hiring/shared/drafting';
import { useEmployer } from './use-employer';

// Other facts may rest on the writer's notes, which are not kept.
const CHECKED: Finding['kind'][] = ['pay', 'place'];

/** Gives a check that words the first wrong pay or place in a description, which must not be published unnoticed. */
export function useMisstatement(): (job: JobFacts & { descriptionHtml: string }) => string | undefined {
  const { employer, isLoaded } = useEmployer();
  return (job) => {
    if (!isLoaded) return undefined;
    const found = reviewDescription(job.descriptionHtml, factsAmong(job), employer).find(({ kind }) =>
      CHECKED.includes(kind),
    );
    return found && `The description says “${found.quote}”. ${found.message}`;
  };
}
