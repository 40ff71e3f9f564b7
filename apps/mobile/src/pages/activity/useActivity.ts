import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Activity, BookletRole, Respondent, Template } from '@tenon/domain';
import { createContext, use } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEngine } from '../../hooks/useServices';
import { selectActivityView, type ActivityView, type Booklet } from '../../redux/booklets';

/** What holds for a whole form, and does not change as it is filled in. */
export interface Form {
  activityId: Activity['id'];
  template: Template;
  booklet: Booklet;
  role: BookletRole;
  /** Whose questions the user answers, if anyone's. */
  side: Respondent | null;
  readOnly: boolean;
}

export const FormContext = createContext({} as Form);

export function useForm(): Form {
  return use(FormContext);
}

// Every question asks for the same view at each keystroke.
const selectViewOnce = weakMapMemoize(selectActivityView);

/**
 * One part of the form's activity. Each component picks only what it shows, so that a keystroke renders
 * nothing but its own question.
 */
export function useActivity<Part>(
  pick: (view: ActivityView) => Part,
  isSame: (one: Part, other: Part) => boolean = shallowEqual,
): Part {
  const { activityId } = useForm();
  // Once the activity is gone, the screen drops the form before any part of it renders again.
  return useAppSelector(
    (state) => {
      const view = selectViewOnce(state, activityId);
      return view && pick(view);
    },
    (one, other) => (one === undefined || other === undefined ? one === other : isSame(one, other)),
  ) as Part;
}

/** For event handlers: reads the activity as it is now, without rendering when it changes. */
export function useReadActivity(): () => Activity | undefined {
  const { store } = useEngine();
  const { activityId } = useForm();
  return () => selectActivityView(store.getState(), activityId)?.activity;
}
