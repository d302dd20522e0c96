import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { EnteredValues } from '@/tools/framework';
import { flattenFields } from '@/tools/framework/form';
import type { FormController } from './fields/useFormController';
import { ScenarioSheet } from './ScenarioSheet';

/** Reset and scenarios. Both replace the inputs, and both can be undone. */
export function FormActions({ toolId, form }: { toolId: string; form: FormController }): ReactNode {
  const { t } = useLocalization();
  const [isShowingScenarios, setIsShowingScenarios] = useState(false);
  const replaceInputs = (entered: EnteredValues, messageKey: string): void => {
    const previous = form.entered;
    form.actions.blur();
    form.setEntered(entered);
    showToast({
      text: t(messageKey),
      action: { label: t('common.undo'), onPress: () => form.setEntered(previous) },
    });
  };
  // A scenario keeps the defaults that it showed, such as the country, which can change later.
  const listShownValues = (): EnteredValues =>
    Object.fromEntries(
      flattenFields(form.fields)
        .filter(({ field }) => !field.isAdvanced)
        .map(({ path, text }) => [path, text]),
    );

  return (
    <View style={styles.row}>
      <Button
        variant="plain"
        icon="refresh-outline"
        label={t('tool.reset')}
        onPress={() => replaceInputs({}, 'tool.wasReset')}
        style={styles.button}
      />
      <Button
        variant="plain"
        icon="bookmarks-outline"
        label={t('scenario.title')}
        onPress={() => setIsShowingScenarios(true)}
        style={styles.button}
      />
      {isShowingScenarios && (
        <ScenarioSheet
          toolId={toolId}
          entered={{ ...listShownValues(), ...form.entered }}
          onOpen={(entered) => replaceInputs(entered, 'scenario.opened')}
          onClose={() => setIsShowingScenarios(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: -SPACING.sm },
  button: { flexShrink: 1 },
});
