import Banner from "../ui/Banner.js";

const Banners = ({ banners }) =>
  banners.map(({ id, ...banner }) => <Banner key={id} {...banner} />);

export default Banners;
