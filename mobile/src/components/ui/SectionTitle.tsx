import { Text } from './Text';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <Text role="heading" aria-level={2} variant="section" className="px-4 pb-3">
      {title}
    </Text>
  );
}
