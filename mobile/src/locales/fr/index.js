import account from "./account.json";
import curator from "./curator.json";
import map from "./map.json";

export default { ...map, ...account, ...curator };
