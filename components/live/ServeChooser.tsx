import { ChipGroup } from '@/components/ui/Chip';
import { strings } from '@/constants/strings';
import { seatsOf, sideOf, withServer, type Seat, type ServeChoice } from '@/domain/live/serve';
import { otherSide, type Side } from '@/domain/records';

interface ServeChooserProps {
  choice: ServeChoice;
  /** The sides that may serve first. */
  sides: readonly Side[];
  doubles: boolean;
  nameOf: (seat: Seat) => string;
  onChange: (choice: ServeChoice) => void;
}

export function ServeChooser({ choice, sides, doubles, nameOf, onChange }: ServeChooserProps) {
  return (
    <>
      <ChipGroup
        label={strings.live.server}
        values={sides.flatMap((side) => seatsOf(side, doubles))}
        labelOf={nameOf}
        value={choice.server}
        onChange={(server) => onChange(withServer(choice, server))}
        testID="server"
      />
      <ChipGroup
        label={strings.live.receiver}
        values={seatsOf(otherSide(sideOf(choice.server)), doubles)}
        labelOf={nameOf}
        value={choice.receiver}
        onChange={(receiver) => onChange({ server: choice.server, receiver })}
        testID="receiver"
      />
    </>
  );
}
