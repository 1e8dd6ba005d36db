import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="size-touch items-center justify-center rounded-full"
      {...props}
    >
      <View className="size-10 items-center justify-center rounded-full bg-subtle">
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}
