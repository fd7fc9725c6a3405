import { accountScenes } from './account';
import { giftsScenes } from './gifts';
import { homeScenes } from './home';
import { itemEditorScenes } from './itemEditor';
import { itemsScenes } from './items';
import { listEditorScenes } from './listEditor';
import { listsScenes } from './lists';
import { sharingScenes } from './sharing';
import type { Scenes } from './types';

export const scenes: Scenes = {
  ...accountScenes,
  ...homeScenes,
  ...listsScenes,
  ...listEditorScenes,
  ...itemsScenes,
  ...itemEditorScenes,
  ...sharingScenes,
  ...giftsScenes,
};
