import { useNavigation } from '@react-navigation/native';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { MAX_FONT_SCALE } from '../../theme/tokens';

interface CardAction {
  label: string;
  icon: ComponentProps<typeof Icon>['name'];
  onPress: () => void;
}

interface ActionCardProps {
  patientId: string;
  onAddVisit: () => void;
  onImport: () => void;
}

export function ActionCard({ patientId, onAddVisit, onImport }: ActionCardProps): ReactElement {
  const navigation = useNavigation();
  const actions: CardAction[] = [
    {
      label: 'Capture',
      icon: 'camera',
      onPress: () => navigation.navigate('Capture', { patientId }),
    },
    { label: 'New visit', icon: 'addVisit', onPress: onAddVisit },
    {
      label: 'Compare',
      icon: 'compare',
      onPress: () => navigation.navigate('Compare', { patientId }),
    },
    { label: 'Import', icon: 'import', onPress: onImport },
  ];

  return (
    <View className="flex-row overflow-hidden rounded-card bg-card">
      {actions.map(({ label, icon, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="my-3.5 w-px bg-separator" />}
          <Touchable
            aria-label={label}
            feedback="highlight"
            onPress={onPress}
            className="flex-1 items-center gap-1.5 px-1 py-3"
          >
            <Icon name={icon} size={27} tone={icon === 'camera' ? 'capture' : 'action'} />
            <Text
              variant="footnote"
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              className="text-center"
            >
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}
