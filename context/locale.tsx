import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { LANGUAGES, type Language } from '@/constants/languages';
import type { Locale } from '@/lib/locale';
import { getRegionCurrency } from '@/lib/regions';
import { createTranslator, type Catalog, type Translate } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { useRecord, useRequiredContext } from './app';
import { loadFonts } from './fonts';

interface Localization {
  locale: Locale;
  catalog: Catalog;
  /** The currency of money that names none. */
  currency: string;
  t: Translate;
}

export const LocalizationContext = createContext<Localization | null>(null);

export function loadCatalog(language: Language): Catalog {
  return TRANSLATION_LOADERS[language]();
}

/** Keeps the previous language until the fonts of the new one have loaded. */
function useLoadedLanguage(): Language | undefined {
  const language = useRecord('settings', (settings) => settings.language);
  const [loadedLanguage, setLoadedLanguage] = useState<Language>();
  useEffect(() => {
    let isCurrent = true;
    void loadFonts(['latin', LANGUAGES[language].script]).then(() => {
      if (isCurrent) setLoadedLanguage(language);
    });
    return () => {
      isCurrent = false;
    };
  }, [language]);
  return loadedLanguage;
}

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLoadedLanguage();
  const region = useRecord('settings', (settings) => settings.region);
  const digitStyle = useRecord('settings', (settings) => settings.digitStyle);
  const localization = useMemo(() => {
    if (!language) return null;
    const locale = { language, region, digitStyle };
    const catalog = loadCatalog(language);
    const currency = getRegionCurrency(region);
    return { locale, catalog, currency, t: createTranslator(locale, catalog, currency) };
  }, [language, region, digitStyle]);
  return localization && <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

/** Formats money that names no currency in `currency`, in place of the region's. */
export function CurrencyProvider({
  currency,
  children,
}: {
  currency: string;
  children: ReactNode;
}): ReactNode {
  const { locale, catalog } = useLocalization();
  const localization = useMemo(
    () => ({ locale, catalog, currency, t: createTranslator(locale, catalog, currency) }),
    [locale, catalog, currency],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext);
}
