import { DateTime } from 'luxon';
import { TIME_ZONE } from '../../../dev/dates';
import { pressSheetButton } from '../../e2e/harness/actions';
import { LONG } from '../sampleData';
import type { Scenes } from './types';

export const listEditorScenes: Scenes = {
  async 'creating a list'(app, { lena }) {
    await app.open(lena);
    await app.press('listForm.newTitle');
    await app.capture('list-editor-new');
    await app.press('listForm.create');
    await app.capture('list-editor-invalid');
    await app.press('form.chooseDate');
    await app.capture('list-editor-date');
    await app.pressInSheet('common.done');
    await app.fill('listForm.name', 'Summer party');
    await app.failRequests('**/lists');
    await app.press('listForm.create');
    await app.capture('list-editor-error');
    await app.press('common.close');
    await app.capture('list-editor-discard-confirmation');
  },

  async 'editing a revealed list'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Our first flat');
    await app.press('common.edit');
    await app.capture('list-editor');
    await app.press('form.removeDate');
    await app.press('common.saveChanges');
    await app.capture('list-editor-hide-confirmation');
  },

  async 'choosing a past date'(app, { lena }) {
    const pastDate = DateTime.now().setZone(TIME_ZONE).minus({ months: 1 });
    await app.open(lena);
    await app.openCard('Some day');
    await app.press('common.edit');
    await app.press('form.chooseDate');
    await pressSheetButton(app.page, 'Previous month');
    await pressSheetButton(app.page, pastDate.toFormat('yyyy-MM-dd'));
    await app.pressInSheet('common.done');
    await app.press('common.saveChanges');
    await app.capture('list-editor-past-date-confirmation');
  },

  async 'editing a list with extreme content'(app, { extremeHost }) {
    await app.open(extremeHost);
    await app.openCard(LONG.listName);
    await app.press('common.edit');
    await app.capture('list-editor-extreme');
  },
};
