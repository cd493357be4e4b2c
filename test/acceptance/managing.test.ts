import { screen } from '@testing-library/react-native';
import { device, renderApp } from '../support/renderApp';
import {
  getSwitch,
  openTab,
  press,
  renderQuizDetail,
  swipeRow,
} from '../support/userActions';

describe('10. Export PDF with the answer key on', () => {
  function getSharedPdf() {
    return device.services.sharing.sharePdf.mock.lastCall[0];
  }

  beforeEach(async () => {
    await renderQuizDetail(10);
    await press('Export PDF');
    expect(getSwitch('Include answer key')).toBeChecked();
    await press('Export');
  });

  it('offers one PDF in the share sheet', () => {
    expect(device.services.sharing.sharePdf).toHaveBeenCalledTimes(1);
    expect(getSharedPdf().fileName).toBe('Cell biology.pdf');
  });

  it('includes all questions', () => {
    for (let number = 1; number <= 10; number += 1) {
      expect(getSharedPdf().html).toContain(`Fact ${number} is `);
    }
  });

  it('ends with the answer key', () => {
    const [, answerKey] = getSharedPdf().html.split('>Answer key<');

    expect(answerKey.match(/answer \d+/g)).toHaveLength(10);
    expect(answerKey).not.toContain('Fact');
  });
});

describe('11. Switching from English to Deutsch', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Progress');
    await openTab('Settings');
    await press('Deutsch', 'radio');
  });

  it('renames all tabs', () => {
    const tabs = screen.getAllByTestId('tab');

    expect(tabs).toHaveLength(3);
    expect(tabs[0]).toHaveAccessibleName('Bibliothek');
    expect(tabs[1]).toHaveAccessibleName('Fortschritt');
    expect(tabs[2]).toHaveAccessibleName('Einstellungen');
  });

  it('translates Settings in place, without a restart', () => {
    expect(screen.getByText('Tägliche Erinnerung')).toBeOnTheScreen();
    expect(screen.queryByText('Daily reminder')).toBeNull();
    expect(device.services.openDatabase).toHaveBeenCalledTimes(1);
  });

  it('translates the tabs that were already open', async () => {
    await openTab('Bibliothek');
    expect(screen.getByText('Noch kein Quiz')).toBeOnTheScreen();

    await openTab('Fortschritt');
    expect(screen.getByLabelText('Aktuelle Serie: 0 Tage')).toBeOnTheScreen();
  });
});

describe('12. Deleting a quiz with attempts', () => {
  beforeEach(async () => {
    const keptQuiz = await device.addQuiz(3, { title: 'Geology' });
    const deletedQuiz = await device.addQuiz(3, { title: 'Cell biology' });
    await device.completeQuiz(keptQuiz.id, 1);
    await device.completeQuiz(deletedQuiz.id, 2);
    await device.completeQuiz(deletedQuiz.id, 3);
    await renderApp();
    await openTab('Progress');
    await openTab('Library');
    await swipeRow('Cell biology');
    await press('Delete');
  });

  it('removes it from Library', () => {
    expect(screen.queryByText('Cell biology')).toBeNull();
    expect(screen.getByText('Geology')).toBeOnTheScreen();
  });

  it('removes its attempts from the history', async () => {
    await openTab('Progress');

    expect(screen.queryByText('Cell biology')).toBeNull();
    expect(screen.getByText('Geology')).toBeOnTheScreen();
  });

  it('leaves the total XP unchanged', async () => {
    await openTab('Progress');

    expect(screen.getByText('120 XP')).toBeOnTheScreen();
  });
});
