import type { ListedArticle } from '@vrelo/core';
import { setChosen, useChosenArticles } from '../../store/chosenArticles';
import { Checkbox } from '../ui/Checkbox';

interface ChooseBoxProps {
  label: string;
  articles: ListedArticle[];
}

export function ChooseBox({ label, articles }: ChooseBoxProps) {
  const areChosen = useChosenArticles((chosen) =>
    articles.every(({ id }) => chosen.some((article) => article.id === id)),
  );
  return (
    <Checkbox
      label={label}
      isLabelHidden
      checked={areChosen}
      onChange={() => setChosen(articles, !areChosen)}
    />
  );
}
