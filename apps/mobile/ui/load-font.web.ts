/** The page's own style sheet swaps the face in when it arrives. */
export function useFigureFont(): boolean {
  return true;
}
