import type { ReactNode } from 'react';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { catalogue } from '@/src/data/catalogue';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { troubleDismissed, type Trouble } from '@/src/store/storageSlice';

const TROUBLES: Record<Trouble, { title: string; text: string }> = {
  damaged: {
    title: 'Some saved data was damaged.',
    text: 'Everything that could be read has been recovered, and a copy of the damaged data is kept on this device.',
  },
  unreadable: {
    title: 'Some saved data could not be read.',
    text: 'It has been left untouched, and the app will keep trying. If progress is missing, restart the app.',
  },
  newer: {
    title: 'Your data was saved by a newer version of this app.',
    text: 'It has been left untouched. Update the app: until you do, new progress may not be saved.',
  },
};

export function HomeNotices(): ReactNode {
  const dispatch = useAppDispatch();
  const trouble = useAppSelector((state) => state.storage.trouble);
  return (
    <>
      {trouble && (
        <Notice icon="alert-circle-outline" {...TROUBLES[trouble]}>
          <Button label="OK" onPress={() => dispatch(troubleDismissed())} />
        </Notice>
      )}
      {catalogue.isStandIn && (
        <Notice
          title="The exam lists and native recordings are missing."
          text="This copy has one stand-in course, with a computer voice. To get HSK and TOCFL, run “npm run content” with access to GitHub, then start the app again. Your progress is kept."
        />
      )}
    </>
  );
}
