import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';

export function FavouriteButton({ toolId }: { toolId: string }): ReactNode {
  const { t } = useLocalization();
  const { favouriteTools } = useDatabase();
  const favouriteIds = useRecord('favouriteTools');
  const isFavourite = favouriteIds.includes(toolId);
  const toggle = (): void =>
    favouriteTools.setState(
      isFavourite ? favouriteIds.filter((id) => id !== toolId) : [...favouriteIds, toolId],
    );
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      iconColor={isFavourite ? 'star' : undefined}
      label={t(isFavourite ? 'tool.removeFavourite' : 'tool.addFavourite')}
      onPress={toggle}
    />
  );
}
