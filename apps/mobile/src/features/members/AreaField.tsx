import type { Area } from '@puzzle-swap/domain/members';
import { placesApi, toGeohash5 } from '@puzzle-swap/domain/places';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { useErrorText } from '@/i18n/errors';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/MenuRow';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

/** The position becomes a 5 km cell here, so the exact one never leaves the device. */
async function locate(): Promise<Area> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error('Location was denied');
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
  return { geohash5: toGeohash5(coords) };
}

interface AreaFieldProps {
  currentCity: string;
  /** Null while a typed city has not been picked. Undefined keeps the current one. */
  value: Area | null | undefined;
  error?: string;
  onChange(area: Area | null): void;
}

export function AreaField({ currentCity, value, error, onChange }: AreaFieldProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(currentCity);
  const searching = value === null && typed.trim() !== '';
  const query = {
    q: typed,
    language: useLanguage(),
    country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0],
  };
  const cities = useApiQuery(
    placesApi.searchCities,
    { query },
    { enabled: searching, keepPrevious: true },
  );

  function change(text: string, area: Area | null): void {
    setTyped(text);
    onChange(area);
  }
  const location = useMutation({
    mutationFn: locate,
    onSuccess: (area) => change(t('members.myPosition'), area),
  });

  return (
    <Column gap="sm">
      <TextField
        label={t('members.city')}
        hint={t('members.areaHint')}
        error={error && t('members.errors.unknown_city')}
        value={typed}
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={(text) => change(text, null)}
      />
      {searching && cities.data && (
        <>
          <Card flush>
            {cities.data.items.map((city) => (
              <MenuRow
                key={city.id}
                icon={MapPin}
                label={city.name}
                detail={[city.region, city.countryName].filter(Boolean).join(', ')}
                onPress={() => change(city.name, { cityId: city.id })}
              />
            ))}
          </Card>
          <Text variant="caption" tone="muted">
            {t(cities.data.items.length > 0 ? 'members.citiesCredit' : 'members.noCity')}
          </Text>
        </>
      )}
      {searching && cities.error && <ErrorText>{errorText(cities.error)}</ErrorText>}
      <Button
        kind="soft"
        icon={LocateFixed}
        label={t('members.useLocation')}
        busy={location.isPending}
        onPress={() => location.mutate()}
      />
      {location.isError && !value && <ErrorText>{t('members.locationDenied')}</ErrorText>}
    </Column>
  );
}
