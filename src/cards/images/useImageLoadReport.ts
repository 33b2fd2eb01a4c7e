import { createContext, useContext, useEffect } from 'react';

/** Receives 1 when an image starts loading and -1 when it stops. A view capture waits for a sum of 0. */
export const ImageLoadContext = createContext<
  ((countChange: number) => void) | null
>(null);

export function useImageLoadReport(isLoading: boolean): void {
  const changeLoadingCount = useContext(ImageLoadContext);

  useEffect(() => {
    if (!isLoading || changeLoadingCount === null) {
      return undefined;
    }
    changeLoadingCount(1);
    return () => changeLoadingCount(-1);
  }, [changeLoadingCount, isLoading]);
}
