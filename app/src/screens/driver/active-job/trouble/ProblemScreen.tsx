import type { ReactNode } from 'react';
import { Dialog } from '../../../../components/Dialog';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import type { ScreenProps } from '../../../../routes/params';
import { useReportProblemMutation } from '../../../../store/endpoints/held-jobs';
import { ReasonPage } from './ReasonPage';

export function ProblemScreen({ route }: ScreenProps<'Problem'>): ReactNode {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const [reportProblem, { isSuccess, reset }] = useReportProblemMutation();

  function leave(): void {
    reset();
    navigation.popToTop();
  }

  return (
    <ReasonPage kind="problem" onSend={async (message) => (await reportProblem({ id, message })).error}>
      {isSuccess && (
        <Dialog
          icon="lifebuoy"
          title={t('job.trouble.problem.sentTitle')}
          body={t('job.trouble.problem.sentBody')}
          dismiss={{ label: t('common.done'), onPress: leave }}
        />
      )}
    </ReasonPage>
  );
}
