.directory-dialog {
  width: 300px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  font: 16px Roboto, sans-serif;
}

.directory-dialog::backdrop {
  background: #0b0f1999;
}

.directory-dialog h2 {
  margin: 20px;
  font-size: 18px;
}

.directory-dialog button {
  width: 100%;
  padding: 16px 20px;
  border: 0;
  border-top: 1px solid #80808040;
  background: none;
  font: inherit;
  text-align: left;
}

.directory-dialog button[value=''] {
  font-weight: 600;
  text-align: center;
}
