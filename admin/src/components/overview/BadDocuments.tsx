import { PATHS, type BadDocument } from '@vrelo/core';
import { Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoveDialog } from '../articles/ArticleTaskDialog';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';

interface BadDocumentsProps {
  documents: BadDocument[];
}

export function BadDocuments({ documents }: BadDocumentsProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'badDocuments' });
  if (documents.length === 0) return null;
  return (
    <Card title={t('title')}>
      <Callout tone="caution">{t('hint')}</Callout>
      <ul className="-mb-3 mt-2 divide-y">
        {documents.map((document) => (
          <BadDocumentRow key={document.path} {...document} />
        ))}
      </ul>
    </Card>
  );
}

function BadDocumentRow({ path, problem }: BadDocument) {
  const { t } = useTranslation('articles');
  const [isRemoving, setRemoving] = useState(false);
  const [collection, id] = path.split('/');
  const name = <p className="font-semibold [overflow-wrap:anywhere]">{path}</p>;
  return (
    <li className="flex flex-wrap items-center gap-x-4 gap-y-2 py-3">
      <div className="min-w-0 grow basis-64">
        {name}
        <p lang="en" className="text-xs text-muted [overflow-wrap:anywhere]">
          {problem}
        </p>
      </div>
      {collection === PATHS.articles && (
        <Button variant="secondary" icon={Trash2} onClick={() => setRemoving(true)}>
          {t('remove.action')}
        </Button>
      )}
      {isRemoving && id && (
        <RemoveDialog id={id} onClose={() => setRemoving(false)}>
          {name}
        </RemoveDialog>
      )}
    </li>
  );
}
