import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/fields/TextField';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { showToast } from '@/components/Toast';
import { SPACING } from '@/constants/tokens';
import { useDatabase, useRecord, useServices } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { fitsScenarioLimits, type Scenario } from '@/context/records/tools';
import { toCalendarDate } from '@/lib/dates/calendar';
import { createId } from '@/lib/ids';
import { asDate, asLiteral, asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { MAX_TEXT_LENGTH, type EnteredValues } from '@/tools/framework';

interface ScenarioSheetProps {
  toolId: string;
  entered: EnteredValues;
  onOpen: (entered: EnteredValues) => void;
  onClose: () => void;
}

interface ScenarioRowProps {
  scenario: Scenario;
  onOpen: (scenario: Scenario) => void;
  onDelete: (scenario: Scenario) => void;
}

const ScenarioRow = memo(function ScenarioRow({
  scenario,
  onOpen,
  onDelete,
}: ScenarioRowProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      <View style={styles.row}>
        <View style={styles.scenario}>
          <ListRow
            title={scenario.name}
            subtitle={t(asDate(toCalendarDate(new Date(scenario.updatedAt))))}
            trailingIcon={null}
            onPress={() => onOpen(scenario)}
          />
        </View>
        <IconButton
          variant="plain"
          icon="trash-outline"
          iconColor="error"
          label={t('common.deleteNamed', { name: asLiteral(scenario.name) })}
          onPress={() => onDelete(scenario)}
        />
      </View>
    </ListCard>
  );
});

function ScenarioManager({ toolId, entered, onOpen, onClose }: ScenarioSheetProps): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const { scenarios: store } = useDatabase();
  const { clock } = useServices();
  const allScenarios = useRecord('scenarios');
  const scenarios = allScenarios.filter((scenario) => scenario.toolId === toolId);
  const [name, setName] = useState('');
  const [error, setError] = useState<Displayable>();

  const saveScenario = (): void => {
    if (name.trim() === '') return setError('scenario.nameMissing');
    const now = clock.getNow();
    const scenario = {
      toolId,
      fields: entered,
      updatedAt: now.toISOString(),
      id: createId(now),
      name: name.trim(),
    };
    if (!fitsScenarioLimits([scenario, ...allScenarios])) {
      return setError(asMessage('scenario.limitReached', { limit: asNumber(allScenarios.length) }));
    }
    store.setState([scenario, ...allScenarios]);
    showToast({ text: t('scenario.saved') });
    onClose();
  };
  const deleteScenario = useStableCallback((scenario: Scenario) => {
    store.setState(allScenarios.filter(({ id }) => id !== scenario.id));
    const undo = (): void => store.setState([scenario, ...store.getState()]);
    showToast({ text: t('scenario.deleted'), action: { label: t('common.undo'), onPress: undo } });
  });
  const openScenario = useStableCallback((scenario: Scenario) => {
    onClose();
    onOpen(scenario.fields);
  });

  const saveCard = (
    <Card style={styles.saveCard}>
      <TextField
        label={t('field.name')}
        value={name}
        error={error && t(error)}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={setName}
        onSubmitEditing={saveScenario}
      />
      <Button icon="bookmark-outline" label={t('scenario.save')} onPress={saveScenario} />
    </Card>
  );

  return (
    <BottomSheetFlatList
      data={scenarios}
      keyExtractor={({ id }: Scenario) => id}
      renderItem={({ item }: { item: Scenario }) => (
        <ScenarioRow scenario={item} onOpen={openScenario} onDelete={deleteScenario} />
      )}
      ListHeaderComponent={saveCard}
      ListEmptyComponent={
        <EmptyState
          icon="bookmarks-outline"
          title={t('scenario.empty')}
          hint={t('scenario.emptyHint')}
        />
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    />
  );
}

export function ScenarioSheet(props: ScenarioSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Sheet isTall title={t('scenario.title')} onClose={props.onClose}>
      <ScenarioManager {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  saveCard: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  scenario: { flex: 1 },
});
