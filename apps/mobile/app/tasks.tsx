import { onboardingApi } from '@hiring/shared/onboarding';
import type { ReactElement } from 'react';
import { MyTasks } from '@/components/onboarding/my-tasks';
import { Loaded, Page } from '@/components/ui';
import { useAll } from '@/lib/queries';

export default function TasksRoute(): ReactElement {
  return (
    <Page title="My tasks">
      <Loaded query={useAll(onboardingApi.mine)}>{(tasks) => <MyTasks open={tasks} />}</Loaded>
    </Page>
  );
}
