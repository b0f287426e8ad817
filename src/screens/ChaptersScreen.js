import ChapterSection from '../components/chapters/ChapterSection.js';
import ChaptersSidebar from '../components/chapters/ChaptersSidebar.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import { SEASONAL_CHAPTERS, STORY_CHAPTERS } from '../content/chapters/index.js';
import { isSeasonalWeek } from '../rules/season.js';
import useClockStore from '../stores/clockStore.js';

const ChaptersScreen = () => {
  const isInSeason = useClockStore(({ now }) => isSeasonalWeek(now));
  return (
    <SidebarLayout
      overline="Behind the hook"
      title="Chapters"
      description="How he came to be in this book. Your choices shape the telling."
      sidebar={<ChaptersSidebar />}
      testID="chapters"
    >
      {isInSeason && (
        <ChapterSection title="By candlelight" note="For everyone, until 31 October" chapters={SEASONAL_CHAPTERS} isLastFeatured />
      )}
      <ChapterSection title="Volume the first" note="The end of 1886" chapters={STORY_CHAPTERS.slice(0, 3)} />
      <ChapterSection title="Volume the second" note="A hard winter" chapters={STORY_CHAPTERS.slice(3, 6)} isLastFeatured />
      <ChapterSection title="Volume the third" note="Spring, and after" chapters={STORY_CHAPTERS.slice(6)} />
    </SidebarLayout>
  );
};

export default ChaptersScreen;
