import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import { barcodeFormSchema } from '../../libs/utils/form.utils';

interface BarcodeSheetProps {
  isVisible: boolean;
  /** Called once the sheet is gone. */
  onSubmit(barcode: string): void;
  onClose(): void;
}

export default function BarcodeSheet({
  isVisible,
  onSubmit,
  onClose,
}: BarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const submittedBarcode = useRef<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
  });
  const submitBarcode = handleSubmit(({ barcode }) => {
    submittedBarcode.current = barcode;
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('scanner.typeNumber')}
      onClose={onClose}
      onClosed={() =>
        submittedBarcode.current && onSubmit(submittedBarcode.current)
      }
      footer={<Button label={t('scanner.lookUp')} onPress={submitBarcode} />}
    >
      <FormTextField
        control={control}
        name="barcode"
        label={t('scanner.number')}
        hint={t('scanner.numberHint')}
        icon="barcode-outline"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => submitBarcode()}
      />
    </BottomSheet>
  );
}
