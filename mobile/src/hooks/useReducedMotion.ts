import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One subscription serves every row, instead of one native query per mounted checkbox.
const useMotionSetting = create<{ isReduced: boolean }>((setState) => {
  const handleChange = (isReduced: boolean): void => setState({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
  return { isReduced: false };
});

export function useReducedMotion(): boolean {
  return useMotionSetting((setting) => setting.isReduced);
}
