import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { getTranslator, selectLanguage } from '@/i18n/translate';
import { useDialog } from '@/ui/dialog';
import { showToast } from '@/ui/toast';

/** Returns a function that deletes all data after confirmation. */
export function useDeleteAll() {
  const { t } = useFormatter();
  const { storage, shareSheet, getLocale } = useServices();
  const showDialog = useDialog();

  return async function confirmDeleteAll() {
    const isConfirmed = await showDialog({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      options: [
        {
          value: true,
          label: t('settings.deleteAllConfirm'),
          testID: 'action.confirm',
          isDestructive: true,
        },
      ],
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
