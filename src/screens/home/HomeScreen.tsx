import { useEffect, type ReactNode } from 'react';
import { Page, Scroller } from '@/src/components/Screen';
import { courseOrFirst } from '@/src/data/catalogue';
import { useAppSelector } from '@/src/hooks/useStore';
import { loadDeferred } from '../loadDeferred';
import { ContinueCard } from './ContinueCard';
import { CoursePicker } from './CoursePicker';
import { HomeNotices } from './HomeNotices';
import { ModeTiles } from './ModeTiles';

/** Long enough for Home to be on screen, and shorter than choosing what to do. */
const PRELOAD_DELAY_MS = 300;

export function HomeScreen(): ReactNode {
  const course = courseOrFirst(useAppSelector((state) => state.settings.course));
  useEffect(() => {
    const timer = setTimeout(loadDeferred, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page inTabs>
      <Scroller>
        <CoursePicker course={course} />
        <HomeNotices />
        <ContinueCard course={course} />
        <ModeTiles />
      </Scroller>
    </Page>
  );
}
