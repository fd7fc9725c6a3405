import type { TestApi } from '../../support/TestApi';
import type { SampleData } from '../sampleData';
import type { SceneDriver } from '../SceneDriver';

/** A short walk through the app. A scene that changes data arranges its own through `api`. */
export type Scene = (app: SceneDriver, data: SampleData & { api: TestApi }) => Promise<void>;

export type Scenes = Record<string, Scene>;
