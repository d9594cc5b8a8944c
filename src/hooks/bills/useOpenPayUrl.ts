import { parseWebAddress } from '@siteroll/core/bills/webAddress';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';

/** Shows the domain first, because the address may come from OCR or from a forged bill. */
export function useOpenPayUrl() {
  const { t } = useTranslation('bills');
  const { links } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();

  return async function openPayUrl(payUrl: string): Promise<void> {
    const address = parseWebAddress(payUrl);
    if (!address) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('website.confirmTitle'),
      message: t('website.confirmMessage', { domain: address.domain }),
      confirmLabel: t('website.open'),
    });
    if (isConfirmed && !(await links.openUrl(address.url))) {
      showToast({ message: t('website.failed'), isError: true });
    }
  };
}
