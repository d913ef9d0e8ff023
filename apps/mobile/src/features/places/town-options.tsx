import type { ReactNode } from 'react';
import { Card, Icon, space, Text, Touchable } from '../../ui';
import type { Town } from './town-rows';

export function TownOptions({ towns, onPick }: { towns: Town[]; onPick(town: Town): void }): ReactNode {
  if (towns.length === 0) return null;
  return (
    <Card gap="xs">
      {towns.map((town) => {
        const where = [town.region, town.country].filter(Boolean).join(', ');
        return (
          <Touchable
            key={`${town.lat} ${town.lng}`}
            label={`${town.name}, ${where}`}
            onPress={() => onPick(town)}
            style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}
          >
            <Icon name="pin" color="muted" />
            <Text bold style={{ flex: 1 }}>
              {town.name}{' '}
              <Text size="small" color="muted">
                {where}
              </Text>
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}
