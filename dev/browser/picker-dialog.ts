import './picker-dialog.css';
import type { MediaKind } from '../../src/model/export-options';
import { MS_PER_SECOND } from '../../src/model/units';
import { formatDuration } from '../../src/ui/formatters';
import { HOST_PATHS } from '../host-paths';
import { SAMPLE_NAMES, SAMPLES, type Sample, type SampleName } from '../sample-catalog';

type PickerSelection = SampleName | File | null;

/** Stands in for the system picker. Resolves with `null` when the user dismisses it. */
export function showPickerDialog(kind: MediaKind): Promise<PickerSelection> {
  const title = kind === 'video' ? 'Choose a video' : 'Choose a photo';
  const dialog = createElement('dialog', { className: 'picker', ariaLabel: title });
  dialog.setAttribute('closedby', 'any');

  return new Promise<PickerSelection>((resolve) => {
    const fileInput = createElement('input', { type: 'file', hidden: true });
    fileInput.onchange = () => resolve(fileInput.files?.[0] ?? null);
    dialog.onclose = () => resolve(null);
    const sampleButtons = SAMPLE_NAMES.filter((name) => SAMPLES[name].kind === kind).map((name) =>
      createSampleButton(SAMPLES[name], () => resolve(name)),
    );

    dialog.append(
      createElement('header', {}, [
        createElement('h2', {}, [title]),
        createElement('button', { onclick: () => resolve(null) }, ['Cancel']),
      ]),
      ...sampleButtons,
      createElement('button', { className: 'picker-browse', onclick: () => fileInput.click() }, [
        'Choose a file from this computer',
      ]),
      fileInput,
    );
    document.body.append(dialog);
    dialog.showModal();
  }).finally(() => dialog.remove());
}

function createSampleButton(sample: Sample, onclick: () => void): HTMLButtonElement {
  const resolution = `${sample.width} × ${sample.height}`;
  const details =
    sample.kind === 'video'
      ? `${formatDuration(sample.durationS * MS_PER_SECOND)} · ${resolution}`
      : resolution;
  const src = `${HOST_PATHS.illustrations}/${sample.illustrationFileName}`;
  const image = createElement('img', { src, alt: '' });
  image.style.aspectRatio = `${sample.width} / ${sample.height}`;

  return createElement('button', { className: 'picker-sample', onclick }, [
    image,
    createElement('strong', {}, [sample.title]),
    createElement('small', {}, [details]),
  ]);
}

function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.append(...children);
  return Object.assign(element, properties);
}
