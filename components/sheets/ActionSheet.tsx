import type { ReactNode } from 'react';
import type { IconName } from '@/constants/icons';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.title}
            {...action}
            trailingIcon={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
