import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { getTranslator, selectLanguage } from '@/i18n/translate';
import { useConfirmation } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

/** Returns a function that deletes all data after confirmation. */
export function useDeleteAll() {
  const { t } = useFormatter();
  const { storage, shareSheet, getLocale } = useServices();
  const confirmAction = useConfirmation();

  return async function confirmDeleteAll() {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
    });
    if (!isConfirmed) return;
    try {
      await storage.deleteAll();
      await shareSheet.deleteExportsBefore(Infinity);
      // The language has just gone back to the device's.
      const translate = getTranslator(selectLanguage(getLocale().languageCodes));
      showToast({ tone: 'success', text: translate('settings.deleted') });
    } catch {
      showToast({ tone: 'danger', text: t('settings.deleteFailed') });
    }
  };
}
