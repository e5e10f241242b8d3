import { revalidateLogic, useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Driver } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { useDriver } from '@/features/account/application/useDriver';
import { useDriverUpload } from '@/features/account/application/useDriverUpload';
import { profileSchema } from '@/features/account/domain/driverForms';
import { FieldGroup } from '@/features/account/presentation/FieldGroup';
import { NameField } from '@/features/account/presentation/NameField';
import { SavedPhotoField } from '@/features/account/presentation/SavedPhotoField';
import { UploadStatus } from '@/features/account/presentation/UploadStatus';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useAppForm } from '@/shared/form/useAppForm';

import { FormScreen } from './FormScreen';

export function EditProfileScreen(): ReactNode {
  const driver = useDriver();
  return driver && <EditProfileForm driver={driver} />;
}

function EditProfileForm({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const callOffice = useCallOffice();
  const upload = useDriverUpload();
  const form = useAppForm({
    defaultValues: { name: driver.name, photoUri: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileSchema },
    onSubmit: ({ value }) => upload.start({ kind: 'profile', values: profileSchema.parse(value) }),
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);

  const footer = (
    <>
      <UploadStatus upload={upload} />
      <Button
        label={t(upload.error ? 'common.retry' : 'common.save')}
        isDisabled={!hasChanges}
        isLoading={upload.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );

  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      draftName="profile"
      hasChanges={hasChanges}
      isSaving={upload.isPending}
      outcome={upload.isSuccess ? 'saved' : null}
      footer={footer}
    >
      <FieldGroup isDisabled={upload.isPending}>
        <form.AppField name="name">{() => <NameField />}</form.AppField>
        <form.AppField name="photoUri">{() => <SavedPhotoField driver={driver} />}</form.AppField>
      </FieldGroup>
      <Card variant="muted" padding="rows">
        <ListRow title={t(`vehicle.${driver.vehicleType}`)} value={driver.plate} />
        <ListRow title={t('signIn.phoneLabel')} value={formatPhone(driver.phone)} />
      </Card>
      <Banner
        tone="info"
        message={t('profile.fixedDetails')}
        action={callOffice ? { label: t('common.callOffice'), onPress: callOffice } : undefined}
      />
    </FormScreen>
  );
}
