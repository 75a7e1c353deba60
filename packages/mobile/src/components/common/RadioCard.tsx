// A card of options of which one is chosen.

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import AppIcon from './AppIcon';
import Card from './Card';
import ListRow from './ListRow';

interface RadioCardProps<T> {
  options: { value: T; label: string; description?: string }[];
  selectedValue: T;
  onSelect(value: T): void;
}

export default function RadioCard<T>({
  options,
  selectedValue,
  onSelect,
}: RadioCardProps<T>): ReactNode {
  return (
    <Card role="radiogroup">
      {options.map(({ value, label, description }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={label}
            role="radio"
            aria-checked={isSelected}
            title={label}
            titleVariant={isSelected ? 'bodyStrong' : 'body'}
            subtitle={description}
            trailing={
              isSelected ? <AppIcon icon={Check} color="accent" /> : null
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </Card>
  );
}
