import { Unlink } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicById } from '../../hooks/topics/useTopicById';
import { useTopicChange } from '../../hooks/topics/useTopicChange';
import { FormDialog } from '../ui/FormDialog';
import { IconButton } from '../ui/IconButton';

interface TakeOutButtonProps {
  topicId: string;
  articleId: string;
}

export function TakeOutButton({ topicId, articleId }: TakeOutButtonProps) {
  const { t } = useTranslation('topics', { keyPrefix: 'takeOut' });
  // The topic goes with its last article, so that one needs a confirmation.
  const isLast = useTopicById(topicId).data?.articleCount === 1;
  const [isAsking, setAsking] = useState(false);
  const change = useTopicChange({ inDialog: isAsking });
  const takeOut = () => change.mutate({ action: 'takeOut', id: topicId, articleId });
  return (
    <>
      <IconButton
        icon={Unlink}
        label={t('action')}
        isBusy={change.isPending}
        onClick={isLast ? () => setAsking(true) : takeOut}
      />
      {isAsking && (
        <FormDialog
          title={t('title')}
          submitLabel={t('submit')}
          isDestructive
          isBusy={change.isPending}
          problem={change.problem}
          onSubmit={takeOut}
          onClose={() => setAsking(false)}
        >
          <p>{t('hint')}</p>
        </FormDialog>
      )}
    </>
  );
}
