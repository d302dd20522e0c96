import { useReducer, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { DEFAULT_THEME_ID } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { getTheme } from '@/context/themeColors';
import { ENTITLEMENT_STATES } from '@/services/billing/billingService';
import { BILLING_BEHAVIOURS } from './fakeBilling';
import { saveFakeSettings, type Fakes } from './fakeSettings';
import { LOOKUP_BEHAVIOURS } from './lookupBehaviour';

const LOOKUP_NAMES = ['fx', 'indices', 'weather'] as const;
// The panel is outside the app's providers, so it has one fixed theme.
const { colors } = getTheme(DEFAULT_THEME_ID, 'night');

interface OptionGroupProps<Option> {
  name: string;
  options: readonly Option[];
  selected: Option;
  onSelect: (option: Option) => void;
}

function OptionGroup<Option extends string>(props: OptionGroupProps<Option>): ReactNode {
  const { name, options, selected, onSelect } = props;
  return (
    <View style={styles.group}>
      <Text style={styles.heading}>{name}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === selected}
            label={`${name}: ${option}`}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selected && styles.selectedOption]}
          >
            <Text style={styles.text}>{option}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function FakeOptions({ fakes }: { fakes: Fakes }): ReactNode {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const changeFakes = (change: () => void): void => {
    change();
    void saveFakeSettings(fakes, false);
    fakes.billing.emitUpdate();
    rerender();
  };
  return (
    <>
      <OptionGroup
        name="billing"
        options={BILLING_BEHAVIOURS}
        selected={fakes.billing.behaviour}
        onSelect={(behaviour) => changeFakes(() => Object.assign(fakes.billing, { behaviour }))}
      />
      <OptionGroup
        name="sandbox subscription"
        options={ENTITLEMENT_STATES}
        selected={fakes.billing.subscription?.state ?? 'none'}
        onSelect={(state) => changeFakes(() => fakes.billing.setSubscriptionState(state))}
      />
      {LOOKUP_NAMES.map((name) => (
        <OptionGroup
          key={name}
          name={name}
          options={LOOKUP_BEHAVIOURS}
          selected={fakes[name].behaviour}
          onSelect={(behaviour) => changeFakes(() => Object.assign(fakes[name], { behaviour }))}
        />
      ))}
    </>
  );
}

/** A tab on the right edge that opens the switches of the fakes. */
export function DevPanel({ fakes }: { fakes: Fakes }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={{ left: SPACING.md }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text allowFontScaling={false} style={styles.tabText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      <Modal transparent visible={isOpen} animationType="fade" onRequestClose={closePanel}>
        <View style={styles.scrim}>
          <View style={styles.panel}>
            <ScrollView>
              <FakeOptions fakes={fakes} />
            </ScrollView>
            <Touchable label="Close dev panel" onPress={closePanel} style={styles.option}>
              <Text style={styles.text}>Close</Text>
            </Touchable>
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '25%',
    right: 0,
    width: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADII.sm,
    borderBottomLeftRadius: RADII.sm,
    backgroundColor: colors.accentFill,
  },
  tabText: { color: colors.onFill, fontSize: 10, fontWeight: 'bold', textAlign: 'center' },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: `${colors.scrim}99`,
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '88%',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: colors.page,
  },
  group: { gap: SPACING.xs, marginBottom: SPACING.md },
  heading: { color: colors.muted, fontWeight: 'bold' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: { paddingHorizontal: SPACING.sm, borderRadius: RADII.md, backgroundColor: colors.card },
  selectedOption: { backgroundColor: colors.accentFill },
  text: { color: colors.onFill, textAlign: 'center' },
});
