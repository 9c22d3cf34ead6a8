import { useHeavyScreens } from '@/components/shell/useHeavyScreens';

export default function PlayersRoute() {
  const screens = useHeavyScreens();
  return screens && <screens.PlayersScreen />;
}
