import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useRuntime} from '../../contexts/RuntimeContext';
import {postFormSchema} from '../../domain/post';
import type {PickedImage} from '../../services/ImagePicker';
import {PostPublisher} from '../../tasks/community/PostPublisher';
import {useAction} from '../forms/useAction';

interface PostForm {
  form: UseFormReturn<{text: string}>;
  image?: PickedImage;
  setImage: (image?: PickedImage) => void;
  /** From 0 to 1, while a post with a photo is being published. */
  uploadProgress?: number;
  publish: () => Promise<void>;
  isPublishing: boolean;
  isPublished: boolean;
  errorMessage?: string;
}

/** The draft of a new post. A failure to publish leaves it unchanged. */
export function usePostForm(initialText: string): PostForm {
  const runtime = useRuntime();
  const [publisher] = useState(() => new PostPublisher(runtime));
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: {text: initialText},
  });
  const [image, setImage] = useState<PickedImage>();
  const [progress, setProgress] = useState(0);
  const [isPublished, setIsPublished] = useState(false);
  useEffect(
    () => () => {
      void publisher.discard();
    },
    [publisher],
  );

  const {run, isRunning, errorMessage} = useAction(
    form.handleSubmit(async ({text}) => {
      await publisher.publish({text, image}, setProgress);
      setIsPublished(true);
    }),
  );
  return {
    form,
    image,
    setImage,
    uploadProgress: isRunning && image ? progress : undefined,
    publish: run,
    isPublishing: isRunning,
    isPublished,
    errorMessage,
  };
}
