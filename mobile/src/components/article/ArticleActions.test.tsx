import { screen, userEvent } from '@testing-library/react-native';
import { tapLightly } from '@/platform/haptics';
import { Platform, Share } from 'react-native';
import { showToast } from '@/store/toast';
import { anArticle, aSource } from '../../../../core/test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { ArticleActions } from './ArticleActions';

jest.mock('@/platform/haptics');
jest.mock('@/store/toast');
jest.useFakeTimers();

const article = anArticle({ title: 'Otvoren most' });
const share = jest.spyOn(Share, 'share');
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  showToast.mockClear();
  renderScreen(<ArticleActions article={article} source={aSource()} />);
});

it('saves with a haptic', async () => {
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  expect(tapLightly).toHaveBeenCalledTimes(1);
});

it("offers the headline and the portal's link to the system's sheet", async () => {
  share.mockResolvedValue({ action: Share.dismissedAction });
  await press('Share');

  const { title, url } = article;
  const content = {
    ios: { title, message: title, url },
    android: { title, message: `${title}\n${url}` },
  };
  expect(share.mock.lastCall[0]).toEqual(content[Platform.OS]);
  expect(showToast).not.toHaveBeenCalled();
});

it('says so when sharing fails', async () => {
  share.mockRejectedValue(new Error('No activity'));
  await press('Share');
  expect(showToast).toHaveBeenCalledWith({ message: "Couldn't share the link.", tone: 'failure' });
});
