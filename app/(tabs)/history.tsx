import { useHeavyScreens } from '@/components/shell/useHeavyScreens';

export default function HistoryRoute() {
  const screens = useHeavyScreens();
  return screens && <screens.HistoryScreen />;
}
