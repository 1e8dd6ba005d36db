import { screen } from '@testing-library/react-native';
import { aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { SourceBadge } from './SourceBadge';

jest.useFakeTimers({ now: new Date('2027-01-07T09:41') });

it.each([
  ['2027-01-06T23:30', 'prije 10 sati · 23:30'],
  ['2027-01-04T23:30', 'prije 3 dana · ponedjeljak, 4. januar · 23:30'],
])('dates an article of %s as "%s"', (published, text) => {
  const publishedAt = Date.parse(published);
  renderScreen(<SourceBadge source={aSource()} publishedAt={publishedAt} />, { language: 'bs' });
  expect(screen.getByText(text)).toBeVisible();
});
