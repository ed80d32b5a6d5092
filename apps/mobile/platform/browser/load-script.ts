const loads = new Map<string, Promise<void>>();

/** Loads a script once. A failed load is forgotten, so that the next call tries again. */
export function loadScript(src: string): Promise<void> {
  const load =
    loads.get(src) ??
    new Promise<void>((resolve, reject) => {
      const script = Object.assign(document.createElement('script'), { src });
      script.onload = () => resolve();
      script.onerror = () => {
        loads.delete(src);
        script.remove();
        reject(new Error(`Could not load ${src}`));
      };
      document.head.append(script);
    });
  loads.set(src, load);
  return load;
}
