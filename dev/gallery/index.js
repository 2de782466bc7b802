// The gallery entry point: renders the real app in a browser, one scene at a time.

import { registerRootComponent } from 'expo';
import { useStore } from 'zustand';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import App from '../../App';
import i18n from '../../src/i18n';
import { createFakeServices } from '../fakes/fakeServices';
import { buildSampleWedding } from '../sampleWedding';
import { storeWedding } from '../weddingBuilder';
import { applyExtremeValues } from './extremeValues';

const sceneFiles = require.context('./scenes', false, /\.js$/);

/**
 * A scene is `{ name, buildWedding?, prepareServices?, steps?, height? }`. `buildWedding` returns
 * a wedding builder (the sample by default) and is null for a fresh install. A step is the name of
 * a control to press, `{ role, name }`, `{ label, text }` to type, `{ waitFor }` a text,
 * `{ scrollTo }` a text, or a function of the services.
 */
const scenes = sceneFiles.keys().flatMap((key) => sceneFiles(key).default);
const galleryStore = createStore(() => ({ scene: null, services: null, mountCount: 0 }));

window.toranGallery = {
  listScenes: () =>
    scenes.map(({ name, height, steps = [] }) => ({
      name,
      height,
      steps: steps.map((step, index) =>
        typeof step === 'function' ? { functionIndex: index } : step,
      ),
    })),

  async showScene({ name, hasExtremeValues, fontScale = 1 }) {
    // A browser has no system text size, so layouts that read it are given the imitated one.
    Object.assign(Dimensions.get('window'), { fontScale });
    const scene = scenes.find((candidate) => candidate.name === name);
    const { buildWedding = buildSampleWedding, prepareServices } = scene;
    const services = createFakeServices();
    const builder = buildWedding?.();
    if (builder && hasExtremeValues) applyExtremeValues(builder);
    await prepareServices?.(services, builder);
    if (builder) await storeWedding(services.keyValueStorage, builder);
    galleryStore.setState(({ mountCount }) => ({ scene, services, mountCount: mountCount + 1 }));
  },

  async runFunctionStep(index) {
    const { scene, services } = galleryStore.getState();
    await scene.steps[index](services);
  },

  async changeLanguage(language) {
    await i18n.changeLanguage(language);
  },
};

function Gallery() {
  const { services, mountCount } = useStore(galleryStore);
  return services && <App key={mountCount} services={services} />;
}

registerRootComponent(Gallery);
