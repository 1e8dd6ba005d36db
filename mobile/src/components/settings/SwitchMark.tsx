import { Switch, View } from 'react-native';
import { useColours } from '@/hooks/theme';

export interface SwitchMarkProps {
  isOn: boolean;
}

/** The system's switch, as a picture of the state: the row around it takes the press. */
export function SwitchMark({ isOn }: SwitchMarkProps) {
  const { accent, track, paper } = useColours();
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch value={isOn} trackColor={{ true: accent, false: track }} thumbColor={paper} />
    </View>
  );
}
