// The progress through the import's steps, and the current step's heading, on the gradient.

import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import { joinDetails } from '../../utils/text';

const STEP_COUNT = 3;

/** `stepNumber` starts at 1. */
export default function StepHeading({ stepNumber, title, fileName }) {
  const { t } = useTranslation('import');
  const parts = times(STEP_COUNT, (index) => ({
    value: 1,
    color: index < stepNumber ? 'accent' : 'gradientTrack',
  }));
  return (
    <>
      <ProgressBar parts={parts} total={STEP_COUNT} height={4} trackColor="transparent" />
      <View>
        <AppText variant="caption" color="onGradient" numberOfLines={2}>
          {joinDetails(t('step', { stepNumber, stepCount: STEP_COUNT }), fileName)}
        </AppText>
        {title && (
          <AppText role="heading" variant="heading" color="onGradient">
            {title}
          </AppText>
        )}
      </View>
    </>
  );
}
