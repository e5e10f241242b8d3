import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Driver } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { useAppForm } from '@/shared/form/useAppForm';

import { useAccount } from '../application/accountService';
import { useDriver } from '../application/useDriver';
import { useDriverUpload } from '../application/useDriverUpload';
import {
  createRegistrationDraft,
  registrationSchema,
  resubmissionSchema,
} from '../domain/driverForms';
import { AccountMenu } from './AccountMenu';
import { FieldGroup } from './FieldGroup';
import { NameField } from './NameField';
import { PhotoField } from './PhotoField';
import { PlateField } from './PlateField';
import { RejectionBanner } from './RejectionBanner';
import { SavedPhotoField } from './SavedPhotoField';
import { UploadStatus } from './UploadStatus';
import { VehicleField } from './VehicleField';

const FIELD_NAMES = registrationSchema.keyof().options;

export function RegistrationScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const upload = useDriverUpload();
  const [previousSubmission] = useState(account.store.getState().driver);
  const [defaultValues] = useState(
    () => account.draftStore.getState().draft ?? createRegistrationDraft(previousSubmission),
  );
  useReviewRedirect(previousSubmission);

  const schema = previousSubmission ? resubmissionSchema : registrationSchema;
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: ({ formApi }) => account.saveDraft(formApi.state.values) },
    onSubmit: ({ value }) => upload.start({ kind: 'registration', values: schema.parse(value) }),
  });

  // On a short screen an invalid field may be scrolled out of view, so the footer names it.
  const invalidFieldName = useSelector(form.store, ({ fieldMeta }) =>
    FIELD_NAMES.find((name) => fieldMeta[name]?.isValid === false),
  );

  const footer = (
    <>
      {invalidFieldName ? (
        <Banner
          tone="danger"
          message={t('registration.invalidField', {
            field: t(`registration.fields.${invalidFieldName}`),
          })}
        />
      ) : (
        <UploadStatus upload={upload} />
      )}
      <Button
        label={t(upload.error ? 'common.retry' : 'registration.submit')}
        haptic="impact"
        isLoading={upload.isPending || upload.isSuccess}
        onPress={form.handleSubmit}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      title={t(previousSubmission ? 'registration.resubmissionTitle' : 'registration.title')}
      onBack={previousSubmission ? showReview : undefined}
      headerTrailing={<AccountMenu />}
      footer={footer}
    >
      <Text variant="small" color="textSecondary" style={styles.message}>
        {t(previousSubmission ? 'registration.resubmissionMessage' : 'registration.message')}
      </Text>
      {previousSubmission && <RejectionBanner driver={previousSubmission} />}
      <FieldGroup isDisabled={upload.isPending}>
        <form.AppField name="name">{() => <NameField />}</form.AppField>
        <form.AppField name="vehicleType">{() => <VehicleField />}</form.AppField>
        <form.AppField name="plate">{() => <PlateField />}</form.AppField>
        <form.AppField name="photoUri">
          {() =>
            previousSubmission ? <SavedPhotoField driver={previousSubmission} /> : <PhotoField />
          }
        </form.AppField>
      </FieldGroup>
    </Screen>
  );
}

function showReview(): void {
  router.dismissTo('/review');
}

/** Leaves the form once the server has a new submission, or has approved the previous one. */
function useReviewRedirect(previousSubmission: Driver | null): void {
  const driver = useDriver();
  const isFormObsolete =
    driver !== null &&
    (driver.submittedAt !== previousSubmission?.submittedAt || driver.status === 'approved');

  useEffect(() => {
    if (isFormObsolete) showReview();
  }, [isFormObsolete]);
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs },
});
