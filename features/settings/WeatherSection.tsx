import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card, ListCard, Section } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useServices } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { WeatherCredit } from '@/features/markets/Credits';
import { useWeather } from '@/features/markets/useWeather';
import { WeatherRow } from '@/features/markets/WeatherRow';
import { ZIP_LENGTH, findCoordinates, parseZip } from '@/lib/lookups/zipCodes';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';

function ZipForm({ onAdd }: { onAdd: (zip: string) => void }): ReactNode {
  const { t } = useLocalization();
  const { weather } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<Displayable>();
  if (!weather.isAvailable) return <Notice tone="info" text={t('markets.weather.unavailable')} />;

  const submitZip = (): void => {
    const zip = parseZip(text);
    if (!zip) setError(asMessage('markets.zip.invalid', { length: asNumber(ZIP_LENGTH) }));
    else if (!findCoordinates(zip)) setError('markets.zip.unknown');
    else onAdd(zip);
  };
  return (
    <Card>
      <TextField
        label={t('markets.zip.label')}
        hint={t('markets.zip.hint')}
        error={error && t(error)}
        value={text}
        inputMode="numeric"
        autoComplete="postal-code"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitZip}
      />
      <Button variant="tinted" icon="add" label={t('markets.zip.add')} onPress={submitZip} />
    </Card>
  );
}

export function WeatherSection(): ReactNode {
  const { t } = useLocalization();
  const { weatherState, addZip, removeZip } = useWeather();
  return (
    <Section title={t('markets.weather.title')}>
      {weatherState ? (
        <ListCard>
          <WeatherRow state={weatherState} />
          <ListRow
            isDestructive
            icon="close-circle-outline"
            title={t('markets.zip.remove')}
            trailingIcon={null}
            onPress={removeZip}
          />
          {weatherState.forecast && <WeatherCredit />}
        </ListCard>
      ) : (
        <ZipForm onAdd={addZip} />
      )}
    </Section>
  );
}
