/** A PNG or JPEG, as a document of one page. */
export const open = async (file) => {
  const image = await createImageBitmap(file);
  const draw = (canvas) => {
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
  };
  return { pageCount: 1, getPage: () => ({ width: image.width, height: image.height, draw }) };
};
