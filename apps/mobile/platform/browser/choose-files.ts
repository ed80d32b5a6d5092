interface Choice {
  accept: string;
  multiple?: boolean;
  camera?: boolean;
}

/** Opens the browser's file chooser. Cancelling gives no files. */
export function chooseFiles({ accept, multiple = false, camera = false }: Choice): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  if (camera) input.setAttribute('capture', 'environment');
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
